<resources>
    <string name="app_name">Tare</string>
</resources>
