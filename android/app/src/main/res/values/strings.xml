<resources>
    <string name="app_name">Adit</string>
</resources>
