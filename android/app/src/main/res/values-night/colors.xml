<resources>
    <color name="background">#121212</color>
    <color name="accent">#FFD700</color>
</resources>
