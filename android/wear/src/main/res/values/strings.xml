<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="tool_speed">Speed</string>
    <string name="tool_compass">Compass</string>
    <string name="tool_altimeter">Altimeter</string>
    <string name="tool_location">Location</string>
    <string name="tool_weather">Weather</string>

    <string name="no_data_title">No data yet</string>
    <string name="no_data_app">Open Trigpoint on your phone and keep it nearby.</string>
    <string name="no_data_speed">Open Speedometer on your phone, or record a trek.</string>
    <string name="no_data_compass">Open Compass on your phone.</string>
    <string name="no_data_altimeter">Open Altimeter on your phone, or record a trek.</string>
    <string name="no_data_location">Open My Location on your phone, or record a trek.</string>
    <string name="no_data_weather">Open Weather on your phone.</string>
    <string name="incompatible_title">Update needed</string>
    <string name="incompatible_message">Update Trigpoint on your watch and your phone.</string>

    <string name="age_now">Just now</string>
    <string name="age_seconds">%d s ago</string>
    <string name="age_minutes">%d min ago</string>
    <string name="age_hours">%d h ago</string>
    <string name="age_days">%d d ago</string>

    <string name="phone_heading">Phone heading</string>
    <string name="speed_limit">Speed limit %s</string>
    <string name="over_limit">Over limit</string>
    <string name="missing_value" translatable="false">–</string>

    <string-array name="cardinal_points">
        <item>N</item>
        <item>E</item>
        <item>S</item>
        <item>W</item>
    </string-array>
</resources>
