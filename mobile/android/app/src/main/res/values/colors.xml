<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#050505</color>
    <color name="accent">#D6A832</color>
</resources>
