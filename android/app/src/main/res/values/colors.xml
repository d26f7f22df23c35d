<resources>
    <color name="brand_background">#0B0E14</color>
    <color name="window_background">#F3F4F7</color>
    <color name="accent">#2F5FCC</color>
</resources>
