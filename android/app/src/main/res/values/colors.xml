<resources>
    <color name="bootsplash_background">#FFFFFF</color>
    <color name="brand">#0E7C52</color>
    <color name="ic_launcher_background">#FFFFFF</color>
</resources>
