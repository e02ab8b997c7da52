<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/overlay_column"
    android:paddingTop="8dp">

    <Button
        android:id="@+id/overlay_action"
        style="@style/overlay_button"
        android:background="@drawable/overlay_action"
        android:textColor="@color/on_action" />

    <Button
        android:id="@+id/overlay_answer"
        style="@style/overlay_button"
        android:layout_marginTop="12dp"
        android:background="@drawable/overlay_outlined"
        android:text="@string/overlay_answer" />

    <Button
        android:id="@+id/overlay_help"
        style="@style/overlay_button"
        android:background="@drawable/overlay_link"
        android:minHeight="48dp"
        android:text="@string/overlay_help" />
</LinearLayout>
