<resources>
    <color name="ground">#050506</color>
    <color name="crimson">#D91F2A</color>
    <color name="crimson_text">#FF8A8F</color>
</resources>
