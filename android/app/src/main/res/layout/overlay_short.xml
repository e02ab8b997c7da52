<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/overlay_column"
    android:background="@color/night"
    android:paddingHorizontal="24dp"
    android:paddingBottom="8dp">

    <ScrollView style="@style/overlay_scroller">

        <LinearLayout
            style="@style/overlay_column"
            android:paddingVertical="8dp">

            <!-- In dp, like the figure: both are already large, and leave their room to the reason. -->
            <TextView
                android:id="@+id/overlay_title"
                style="@style/overlay_small_title"
                android:textSize="24dp" />

            <TextView
                android:id="@+id/overlay_reason"
                style="@style/overlay_body"
                android:textColor="@color/on_night" />

            <LinearLayout
                android:id="@+id/overlay_clock"
                style="@style/overlay_column"
                android:layout_marginTop="8dp">

                <TextView
                    android:id="@+id/overlay_label"
                    style="@style/overlay_eyebrow" />

                <TextView
                    android:id="@+id/overlay_countdown"
                    style="@style/overlay_figure"
                    android:textColor="@color/on_night_soft"
                    android:textSize="28dp" />
            </LinearLayout>

            <include layout="@layout/overlay_panels" />

            <TextView
                android:id="@+id/overlay_note"
                style="@style/overlay_caption"
                android:layout_marginTop="8dp" />
        </LinearLayout>
    </ScrollView>

    <include layout="@layout/overlay_buttons" />
</LinearLayout>
