<resources>
    <string name="app_name">Afterwant</string>
</resources>
