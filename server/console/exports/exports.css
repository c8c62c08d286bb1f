th, td { vertical-align: middle }
.row-actions .button { width: 100% }
