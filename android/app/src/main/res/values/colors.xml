<resources>
    <color name="navy">#1A1A2E</color>
    <color name="background">#FFFDF7</color>
    <color name="accent">#8A5A00</color>
</resources>
