package app.dawnlatch.blocker.core

import kotlin.test.assertEquals

/** One false attempt wipes a streak. */
class AttemptsTest {
    private val closed = TestPhone(day("closed"))
    private val open = TestPhone(day("open"))

    fun `one launch that fires many events is one attempt`() = with(closed) {
        launch(BROKER)
        display()
        val main = launch(BROKER)
        display(window(BROKER, DIALOG))
        display(window("com.google.android.permissioncontroller"))
        display(main)
        display(window(null, SIDEWAYS))
        display(window(BROKER, SIDEWAYS))
        expect(BROKER, attempts = 1)
        assertEquals(SIDEWAYS, covers.single().bounds)
    }

    fun `a return through Recents with only a content event is one attempt`() = with(closed) {
        windows = listOf(window(BROKER))
        repeat(3) { guard.contentChanged(BROKER, windows[0].id) }
        expect(BROKER, attempts = 1)
    }

    fun `reopened five times in a millisecond, it is covered and counted each time`() = with(closed) {
        for (count in 1..5) {
            launch(BROKER)
            expect(BROKER, attempts = count)
            launch(LAUNCHER)
            expect(attempts = count)
        }
    }

    fun `going from one protected app to another counts both, but not the way back`() = with(closed) {
        listOf(BROKER, CHARTS, BROKER).forEach(::launch)
        assertEquals(listOf(BROKER, CHARTS), logged(LogKind.ATTEMPT).map { it.packageId })
    }

    fun `publishing again counts nothing`() = with(closed) {
        launch(BROKER)
        for (state in listOf("closed", "pre_checklist", "open", "closed")) publish(day(state))
        expect(BROKER, attempts = 1)
    }

    fun `on screen when the lock begins, it is covered at once`() = with(open) {
        display(window(BROKER, TOP), window(DAWNLATCH, BOTTOM))
        expect(attempts = 0)
        publish(day("closed"))
        expect(BROKER, attempts = 0)
    }

    fun `on screen when the reset passes, it is covered on the millisecond`() = with(open) {
        launch(BROKER)
        pass(RESET - wall - 1)
        expect(attempts = 0)
        pass(1)
        expect(BROKER, attempts = 0)
    }

    fun `on screen when it joins the list, it is covered`() = with(closed) {
        display(window(NOTES, TOP), window(DAWNLATCH, BOTTOM))
        publish(day("closed", listOf(NOTES)))
        expect(NOTES, attempts = 0)
    }

    fun `unlocking the screen onto it is no attempt`() = with(closed) {
        unlocked = false
        guard.look()
        unlocked = true
        display(systemWindow(SYSTEM_UI))
        launch(BROKER)
        expect(BROKER, attempts = 0)
        launch(LAUNCHER)
        launch(BROKER)
        expect(BROKER, attempts = 1)
    }

    fun `the service reconnecting onto it is no attempt, even if the list is empty at first`() = with(closed) {
        for (atFirst in listOf(listOf(window(BROKER)), emptyList())) {
            windows = atFirst
            restartService()
            assertEquals(atFirst.size, covers.size)
            launch(BROKER)
            expect(BROKER, attempts = 0)
        }
    }

    fun `any call, alarm, PIN prompt or dialog handing the screen back is no attempt`() = with(open) {
        val broker = launch(BROKER)
        pass(DAY)
        for (other in listOf(window(DIALLER), window("com.whatsapp"), window(SETTINGS), window(NOTES, DIALOG))) {
            display(other)
            expect(attempts = 0)
            display(broker)
            expect(BROKER, attempts = 0)
        }
    }

    fun `a keyboard that hid its half of the screen as the lock began is no attempt`() = with(open) {
        val dawnlatch = window(DAWNLATCH, TOP)
        val broker = window(BROKER, BOTTOM)
        display(dawnlatch, broker)
        display(systemWindow("com.example.keyboard", BOTTOM), dawnlatch)
        publish(day("closed"))
        display(dawnlatch, broker)
        expect(BROKER, attempts = 0)
    }

    fun `reopening it after Dawnlatch took over its half is an attempt`() = with(closed) {
        display(window(NOTES, TOP), window(BROKER, BOTTOM))
        launch(DAWNLATCH)
        display(window(NOTES, TOP), window(BROKER, BOTTOM))
        expect(BROKER, attempts = 2)
    }

    fun `a window named long after it appeared is no attempt`() = with(open) {
        display(window(null))
        pass(DAY)
        guard.contentChanged(BROKER, windows[0].id)
        expect(BROKER, attempts = 0)
    }

    fun `a nameless window that the service woke up to is no attempt`() = with(closed) {
        windows = listOf(window(null, TOP), window(NOTES, BOTTOM))
        restartService()
        guard.contentChanged(BROKER, windows[0].id)
        expect(BROKER, attempts = 0)
    }

    fun `each arrival while open is one visit`() = with(open) {
        listOf(BROKER, BROKER, NOTES, BROKER, CHARTS).forEach(::launch)
        expect(attempts = 0)
        assertEquals(listOf(BROKER, BROKER, CHARTS), logged(LogKind.VISIT).map { it.packageId })
    }

    fun `it stays underneath through a dark screen and several apps`() = with(open) {
        launch(BROKER)
        switchScreen(on = false)
        pass(DAY)
        windows = listOf(window("com.example.alarm"))
        switchScreen(on = true)
        listOf(NOTES, BROKER).forEach(::launch)
        expect(BROKER, attempts = 0)
        listOf(NOTES, LAUNCHER, NOTES, BROKER).forEach(::launch)
        expect(BROKER, attempts = 1)
    }

    fun `a call that was over it as the service started ends with no attempt`() = with(closed) {
        windows = listOf(window(DIALLER))
        restartService()
        launch(BROKER)
        expect(BROKER, attempts = 0)
    }

    fun `unlocking onto it while open is a visit, and a dialog over it is not`() = with(open) {
        val broker = launch(BROKER)
        display(window(NOTES, DIALOG))
        display(broker)
        expectLog("visit")
        listOf(false, true).forEach(::switchScreen)
        expectLog("visit", "visit")
    }

    fun `a swipe home that is let go is no attempt, but coming back a second later is`() = with(open) {
        val broker = launch(BROKER)
        pass(DAY)
        for ((away, attempts) in listOf(999L to 0, 999L to 0, 1000L to 1)) {
            launch(LAUNCHER)
            pass(away)
            guard.look()
            display(broker)
            expect(BROKER, attempts = attempts)
        }
    }

    fun `an upright launcher takes the place of either half of a sideways screen`() = with(closed) {
        display(window(NOTES, SIDEWAYS.copy(right = 1190)), window(BROKER, SIDEWAYS.copy(left = 1210)))
        listOf(LAUNCHER, BROKER).forEach(::launch)
        expect(BROKER, attempts = 2)
    }
}
