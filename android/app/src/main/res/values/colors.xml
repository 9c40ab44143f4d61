<resources>
    <color name="emerald">#047857</color>
    <color name="accent">@color/emerald</color>
</resources>
