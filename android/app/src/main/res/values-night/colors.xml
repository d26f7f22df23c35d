<resources>
    <color name="window_background">#0B0E14</color>
    <color name="accent">#7BA1F5</color>
</resources>
