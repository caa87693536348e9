<resources>
    <string name="app_name">Lamplight</string>
</resources>
