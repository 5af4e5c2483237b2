<resources>
    <color name="app_accent">#5AABFF</color>
    <color name="app_background">#000000</color>
</resources>
