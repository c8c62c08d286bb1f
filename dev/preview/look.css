:root {
  --ground: #0B0C0D;
  --panel: #17191B;
  --line: #3A3F44;
  --text: #F5F3EE;
  --quiet: #BFC4C9;
  --amber: #FFB81C;

  color-scheme: dark;
  background: var(--ground);
}
