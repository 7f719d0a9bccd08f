<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Trigpoint</string>
    <color name="accent">#19C3FF</color>
    <color name="background">#070B16</color>
</resources>
