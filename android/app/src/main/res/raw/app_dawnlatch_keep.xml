<?xml version="1.0" encoding="utf-8"?>
<!-- Only JavaScript names this icon. Metro writes a keep.xml of its own, hence this file's name. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification" />
