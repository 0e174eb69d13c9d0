<resources>
    <string name="app_name">Draybook</string>
</resources>
