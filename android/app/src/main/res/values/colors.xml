<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#F3F6FD</color>
</resources>
