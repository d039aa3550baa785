<resources>
    <color name="accent">#5CC278</color>
    <color name="window_background">#0F172A</color>
</resources>
