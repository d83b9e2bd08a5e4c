<resources>
    <color name="bootsplash_background">#15171A</color>
    <color name="brand">#45C08A</color>
</resources>
