<resources>
    <color name="accent">#A5B4FC</color>
</resources>
