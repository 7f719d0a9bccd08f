<resources>
    <string name="app_name">Trigpoint</string>
</resources>
