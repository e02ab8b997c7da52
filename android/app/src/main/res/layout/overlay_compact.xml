<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/overlay_column"
    android:background="@color/night"
    android:paddingHorizontal="24dp"
    android:paddingBottom="12dp">

    <ScrollView style="@style/overlay_scroller">

        <LinearLayout
            style="@style/overlay_column"
            android:paddingVertical="12dp">

            <ImageView
                android:id="@+id/overlay_icon"
                android:layout_width="40dp"
                android:layout_height="40dp"
                android:importantForAccessibility="no" />

            <!-- In dp: it is already large, and a long name must leave room for its last words. -->
            <TextView
                android:id="@+id/overlay_title"
                style="@style/overlay_heading"
                android:layout_marginTop="8dp"
                android:textSize="28dp" />

            <TextView
                android:id="@+id/overlay_reason"
                style="@style/overlay_body"
                android:layout_marginTop="8dp"
                android:textColor="@color/on_night" />

            <LinearLayout
                android:id="@+id/overlay_clock"
                style="@style/overlay_column"
                android:layout_marginTop="16dp">

                <TextView
                    android:id="@+id/overlay_label"
                    style="@style/overlay_eyebrow" />

                <TextView
                    android:id="@+id/overlay_countdown"
                    style="@style/overlay_figure"
                    android:textColor="@color/on_night_soft" />

                <TextView
                    android:id="@+id/overlay_until"
                    style="@style/overlay_caption" />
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
