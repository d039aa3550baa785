<resources>
    <string name="app_name">Tapsince</string>
</resources>
