<resources>
    <string name="app_name">Damga</string>
</resources>
