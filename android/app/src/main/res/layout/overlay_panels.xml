<?xml version="1.0" encoding="utf-8"?>
<!-- A cover shows one of these at most: the checklist's card, or the log prompt's tally. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/overlay_column">

    <LinearLayout
        android:id="@+id/overlay_card"
        style="@style/overlay_panel"
        android:orientation="horizontal">

        <ImageView
            android:layout_width="40dp"
            android:layout_height="40dp"
            android:importantForAccessibility="no"
            android:src="@drawable/overlay_checklist" />

        <LinearLayout
            style="@style/overlay_column"
            android:layout_marginStart="12dp">

            <TextView
                android:id="@+id/overlay_card_note"
                style="@style/overlay_body"
                android:gravity="start"
                android:tag="Inter-SemiBold"
                android:textColor="@color/on_night" />

            <TextView
                android:id="@+id/overlay_card_countdown"
                style="@style/overlay_caption"
                android:fontFeatureSettings="tnum"
                android:gravity="start" />
        </LinearLayout>
    </LinearLayout>

    <LinearLayout
        android:id="@+id/overlay_tally"
        style="@style/overlay_panel">

        <!-- In dp: the figure is already large. -->
        <TextView
            android:id="@+id/overlay_figure"
            style="@style/overlay_figure"
            android:textSize="36dp" />

        <TextView
            android:id="@+id/overlay_caption"
            style="@style/overlay_caption" />
    </LinearLayout>
</LinearLayout>
