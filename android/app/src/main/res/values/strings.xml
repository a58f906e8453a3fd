<resources>
    <string name="app_name">Wonderpip</string>
</resources>
