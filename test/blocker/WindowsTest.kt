package app.dawnlatch.blocker.core

import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNull
import kotlin.test.assertTrue

/** What is covered, and what must never be. */
class WindowsTest {
    private val phone = TestPhone()

    fun `split screen covers that half alone`() = with(phone) {
        display(window(BROKER, TOP), window(NOTES, BOTTOM))
        expect(BROKER, attempts = 1)
        assertEquals(TOP to CoverForm.COMPACT, covers.single().run { bounds to form })
    }

    fun `a cover takes the largest form that fits its window and the text size`() = with(phone) {
        fun formIn(heightDp: Int, scale: Float): CoverForm {
            fontScale = scale
            launch(LAUNCHER)
            display(window(BROKER, WHOLE.copy(bottom = (heightDp * density()).toInt())))
            return covers.single().form
        }
        assertEquals(CoverForm.FULL, formIn(780, 1f))
        assertEquals(CoverForm.COMPACT, formIn(740, 1f))
        assertEquals(CoverForm.COMPACT, formIn(740, 0.85f))
        assertEquals(CoverForm.FULL, formIn(844, 1.15f))
        assertEquals(CoverForm.COMPACT, formIn(844, 1.5f))
        assertEquals(CoverForm.SHORT, formIn(320, 1f))
        assertEquals(CoverForm.SHORT, formIn(422, 1.5f))
        assertEquals(CoverForm.SHORT, formIn(260, 2f))
        assertEquals(CoverForm.BADGE, formIn(200, 2f))
    }

    fun `two protected apps side by side each get a cover`() = with(phone) {
        display(window(BROKER, TOP), window(CHARTS, BOTTOM))
        expect(BROKER, CHARTS, attempts = 2)
    }

    fun `a cover follows a floating window, and goes when it closes`() = with(phone) {
        val notes = launch(NOTES)
        val floating = window(BROKER, DIALOG)
        display(floating, notes)
        val moved = DIALOG.copy(top = 100, bottom = 900)
        display(window(BROKER, moved, id = floating.id), notes)
        expect(BROKER, attempts = 1)
        assertEquals(moved, covers.single().bounds)
        display(notes)
        expect(attempts = 1)
    }

    fun `going from the whole screen to half frees the other half`() = with(phone) {
        launch(BROKER)
        assertEquals(CoverForm.FULL, covers.single().form)
        display(window(BROKER, TOP), window(NOTES, BOTTOM))
        expect(BROKER, attempts = 1)
        assertEquals(TOP, covers.single().bounds)
    }

    fun `picture-in-picture is covered in place and is no attempt`() = with(phone) {
        display(window(BROKER, CORNER, pip = true), window(LAUNCHER))
        expect(BROKER, attempts = 0)
        assertEquals(CORNER to CoverForm.PICTURE_IN_PICTURE, covers.single().run { bounds to form })
        assertFalse(guard.isStuckWithout(DAWNLATCH))
        launch(LAUNCHER)
        expect(attempts = 0)
    }

    fun `touches pass through a cover only for picture-in-picture`() = with(phone) {
        val picture = window(BROKER, BOTTOM, pip = true)
        display(picture, window(BROKER, CORNER), window(LAUNCHER))
        assertEquals(listOf(CoverForm.PICTURE_IN_PICTURE, CoverForm.BADGE), covers.map { it.form })
        display(window(BROKER, WHOLE, id = picture.id))
        assertEquals(CoverForm.FULL, covers.single().form)
    }

    fun `a half-made back gesture stays covered`() = with(phone) {
        val broker = launch(BROKER)
        guard.windowsChanged(LAUNCHER, 1)
        expect(BROKER, attempts = 1)
        display(broker, window(LAUNCHER))
        expect(BROKER, attempts = 1)
        display(broker)
        expect(BROKER, attempts = 1)
    }

    fun `the shade, a keyboard and a volume panel leave it covered`() = with(phone) {
        val broker = launch(BROKER)
        onShow = { error("The cover changed.") }
        val shade = listOf(systemWindow(SYSTEM_UI))
        val keyboard = listOf(systemWindow("com.example.keyboard", BOTTOM), broker)
        val volume = listOf(systemWindow(SYSTEM_UI, CORNER), broker)
        for (shown in listOf(shade, keyboard, volume)) {
            windows = shown
            guard.windowsChanged(shown[0].readOwner(), shown[0].id)
            pass(5000)
            display(broker)
            expect(BROKER, attempts = 1)
        }
    }

    fun `an app stays hidden behind its own dialog`() = with(phone) {
        launch(BROKER)
        display(window(BROKER, DIALOG))
        expect(BROKER, attempts = 1)
        assertEquals(WHOLE, covers.single().bounds)
        launch(LAUNCHER)
        expect(attempts = 1)
    }

    fun `its notification or toast is not the app`() = with(phone) {
        val toast = systemWindow(BROKER, CORNER)
        windows = windows + toast
        guard.windowsChanged(BROKER, toast.id)
        guard.contentChanged(BROKER, toast.id)
        pass(1000)
        expect(attempts = 0)
    }

    fun `its widget, or its card swiped out of Recents, is not the app`() = with(phone) {
        val recents = launch(LAUNCHER)
        onShow = { error("A cover flashed.") }
        guard.contentChanged(BROKER, recents.id)
        guard.windowsChanged(BROKER, recents.id)
        guard.windowsChanged(BROKER, 99)
        pass(1000)
        expect(attempts = 0)
    }

    fun `no cover is left on a screen that is off or locked`() = with(phone) {
        launch(BROKER)
        unlocked = false
        guard.look()
        expect(attempts = 1)
    }

    fun `no cover is left on a call or the launcher`() = with(phone) {
        display(window(BROKER, SIDEWAYS))
        launch(LAUNCHER)
        expect(attempts = 1)
        launch(BROKER)
        launch(DIALLER)
        expect(attempts = 2)
    }

    fun `no cover or timer is left when the service is unbound`() = with(phone) {
        launch(BROKER)
        guard.disconnect(stillEnabled = true)
        expect(attempts = 1)
        assertNull(timer)
    }

    fun `an exempt app is never covered, even if it is on the list`() = with(phone) {
        publish(day("closed", EXEMPT.toList()))
        for (app in EXEMPT) {
            launch(app)
            expect(attempts = 0)
        }
    }

    fun `a clone with the same package is covered too`() = with(phone) {
        display(window(BROKER, TOP), window(BROKER, BOTTOM))
        expect(BROKER, BROKER, attempts = 1)
    }

    fun `a nameless window is left alone until an event with its id names it`() = with(phone) {
        val sensitive = window(null)
        display(sensitive)
        guard.windowsChanged(BROKER, sensitive.id + 1)
        expect(attempts = 0)
        guard.windowsChanged(BROKER, sensitive.id)
        expect(BROKER, attempts = 1)
    }

    fun `a content event names a nameless window, but never renames one`() = with(phone) {
        val launcher = window(null)
        windows = listOf(launcher)
        guard.windowsChanged(LAUNCHER, launcher.id)
        guard.contentChanged(BROKER, launcher.id)
        expect(attempts = 0)
        windows = listOf(window(null))
        guard.contentChanged(BROKER, windows[0].id)
        expect(BROKER, attempts = 1)
    }

    fun `Back to the app falls back only when nothing happened`() = with(phone) {
        launch(BROKER)
        assertTrue(guard.isStuckWithout(DAWNLATCH))
        display()
        assertFalse(guard.isStuckWithout(DAWNLATCH), "A splash screen may not be listed")
        display(window(BROKER, TOP), window(DAWNLATCH, BOTTOM))
        assertFalse(guard.isStuckWithout(DAWNLATCH))
        launch(NOTES)
        assertFalse(guard.isStuckWithout(DAWNLATCH))
    }

    fun `a cover is placed again when the display turns or the bars hide`() = with(phone) {
        clearOfBars = Bounds(0, 80, 1080, 2300)
        display(window(BROKER, SIDEWAYS))
        assertEquals(Bounds(0, 80, 1080, 1080), cover.bounds)
        for (area in listOf(Bounds(0, 80, 2300, 1080), SIDEWAYS)) {
            clearOfBars = area
            guard.look()
            assertEquals(area, cover.bounds)
        }
    }

    fun `a nameless window with a protected app's label is covered, and not counted`() = with(phone) {
        display(window(null, title = "MetaTrader 5"))
        pass(HOUR)
        expect(BROKER, attempts = 0)
        display(window(null, title = "Notes"))
        expect(attempts = 0)
        display(window(NOTES, title = "MetaTrader 5"))
        expect(attempts = 0)
    }

    fun `a nameless newcomer is known by its title from the moment that it is installed`() = with(phone) {
        publish(day("closed") + ("newcomers" to listOf("com.example.broker")))
        labels["com.example.broker"] = "New Broker"
        display(window(null, title = "New Broker"))
        expect("com.example.broker", attempts = 0)
    }

    fun `a window known by its title counts once an event names it`() = with(phone) {
        display(window(null, title = "MetaTrader 5"))
        guard.windowsChanged(BROKER, windows[0].id)
        expect(BROKER, attempts = 1)
    }

    fun `an app stays hidden behind a dialog that is slow to say whose it is`() = with(phone) {
        launch(BROKER)
        for ((owner, covered) in listOf(BROKER to listOf(WHOLE), NOTES to emptyList())) {
            display(window(null, DIALOG))
            assertEquals(listOf(WHOLE), covers.map { it.bounds })
            guard.windowsChanged(owner, windows[0].id)
            assertEquals(covered, covers.map { it.bounds })
        }
    }

    fun `no cover is left on a nameless app that is a little smaller`() = with(phone) {
        launch(BROKER)
        display(window(null, WHOLE.copy(top = 80)))
        expect(attempts = 1)
    }
}
