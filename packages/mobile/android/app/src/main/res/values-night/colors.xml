<resources>
    <color name="primary">#5AA2FF</color>
    <color name="background">#0F1012</color>
</resources>
