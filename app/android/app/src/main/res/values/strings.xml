<resources>
    <string name="app_name">Home Wi-Fi</string>
</resources>
