<resources>
    <string name="app_name">Hasu</string>
</resources>
