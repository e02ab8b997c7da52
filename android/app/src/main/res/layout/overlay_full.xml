<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    style="@style/overlay_column"
    android:background="@color/night"
    android:paddingHorizontal="24dp"
    android:paddingVertical="12dp">

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginTop="4dp"
        android:gravity="center_vertical"
        android:orientation="horizontal">

        <ImageView
            android:layout_width="32dp"
            android:layout_height="32dp"
            android:importantForAccessibility="no"
            android:src="@drawable/mark_on_night" />

        <TextView
            style="@style/overlay_heading"
            android:layout_width="wrap_content"
            android:layout_marginStart="8dp"
            android:text="@string/app_name"
            android:textSize="20sp" />
    </LinearLayout>

    <ScrollView style="@style/overlay_scroller">

        <LinearLayout
            style="@style/overlay_column"
            android:paddingVertical="8dp">

            <ImageView
                android:id="@+id/overlay_icon"
                android:layout_width="56dp"
                android:layout_height="56dp"
                android:importantForAccessibility="no" />

            <TextView
                android:id="@+id/overlay_title"
                style="@style/overlay_heading"
                android:layout_marginTop="12dp" />

            <TextView
                android:id="@+id/overlay_reason"
                style="@style/overlay_body"
                android:layout_marginTop="8dp" />

            <FrameLayout
                android:id="@+id/overlay_clock"
                android:layout_width="256dp"
                android:layout_height="256dp"
                android:layout_marginTop="24dp">

                <app.dawnlatch.blocker.RingView
                    android:id="@+id/overlay_ring"
                    android:layout_width="match_parent"
                    android:layout_height="match_parent" />

                <LinearLayout
                    style="@style/overlay_column"
                    android:layout_gravity="center"
                    android:paddingHorizontal="20dp">

                    <TextView
                        android:id="@+id/overlay_label"
                        style="@style/overlay_eyebrow" />

                    <!-- In dp: the figure must stay inside the ring, and is 210 wide from 100 hours. -->
                    <TextView
                        android:id="@+id/overlay_countdown"
                        style="@style/overlay_figure"
                        android:textSize="44dp" />

                    <TextView
                        android:id="@+id/overlay_until"
                        style="@style/overlay_caption" />
                </LinearLayout>
            </FrameLayout>

            <include
                layout="@layout/overlay_panels"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:layout_marginTop="16dp" />

            <TextView
                android:id="@+id/overlay_note"
                style="@style/overlay_body"
                android:layout_marginTop="8dp" />
        </LinearLayout>
    </ScrollView>

    <include layout="@layout/overlay_buttons" />
</LinearLayout>
