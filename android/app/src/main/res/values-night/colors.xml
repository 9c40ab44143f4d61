<resources>
    <color name="accent">#34D399</color>
</resources>
