<resources>
    <string name="app_name">Morocota</string>
</resources>
