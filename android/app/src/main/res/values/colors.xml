<resources>
    <color name="accent">#2F6F3F</color>
    <color name="window_background">#FCFBF9</color>
</resources>
