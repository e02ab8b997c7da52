package app.dawnlatch.blocker.core

import kotlin.test.assertEquals
import kotlin.test.assertNull

/** The work that stands between an event and its cover. */
class PromptnessTest {
    private val memory = MemoryFiles()
    private val phone = TestPhone(files = memory)

    fun `no file is touched before the first cover`() = with(phone) {
        for (event in listOf(guard::windowsChanged, guard::contentChanged)) {
            launch(LAUNCHER)
            val usesAtCover = mutableListOf<Int>()
            memory.uses = 0
            onShow = { usesAtCover += memory.uses }
            windows = listOf(window(BROKER))
            event(BROKER, windows[0].id, 0)
            assertEquals(listOf(0), usesAtCover)
        }
        expect(BROKER, attempts = 2)
    }

    fun `the log is written in the background`() = with(phone) {
        val waiting = mutableListOf<() -> Unit>()
        background = { waiting += it }
        val launchedAt = wall
        launch(BROKER)
        expect(BROKER, attempts = 0)
        pass(500)
        waiting.forEach { it() }
        assertEquals(launchedAt, logged(LogKind.ATTEMPT).single().clocks.wall)
    }

    fun `content events from ordinary, covered and allowed apps cost no look`() = with(phone) {
        for ((state, app) in listOf("closed" to NOTES, "closed" to BROKER, "open" to BROKER)) {
            publish(day(state))
            val shown = launch(app)
            memory.uses = 0
            repeat(100) { guard.contentChanged(app, shown.id) }
            assertEquals(0, memory.uses, "$app while $state")
        }
    }

    fun `a locked app that chatters off screen costs one look and a trailing one`() = with(phone) {
        memory.uses = 0
        repeat(100) { guard.contentChanged(BROKER, 99) }
        pass(HOUR)
        assertEquals(2, memory.uses)
        assertNull(timer)
    }

    fun `reopened five times in a second inside the throttle, the trailing look covers it`() = with(phone) {
        val broker = window(BROKER)
        repeat(5) {
            guard.contentChanged(BROKER, broker.id)
            guard.look()
            windows = listOf(broker)
            guard.contentChanged(BROKER, broker.id)
            pass(THROTTLE_MS)
            expect(BROKER, attempts = 1)
            launch(LAUNCHER)
            pass(200 - THROTTLE_MS)
        }
    }

    fun `an event that comes before its window keeps its trailing look through other looks`() = with(phone) {
        val broker = window(BROKER)
        guard.windowsChanged(BROKER, broker.id)
        guard.look()
        windows = listOf(broker)
        pass(THROTTLE_MS)
        expect(BROKER, attempts = 1)
    }

    fun `chatter from one window never delays the cover of another`() = with(phone) {
        guard.contentChanged(BROKER, 99)
        windows = listOf(window(BROKER))
        guard.contentChanged(BROKER, windows[0].id)
        expect(BROKER, attempts = 1)
    }

    fun `a timer that overslept is made up for by the app's next event`() = with(phone) {
        publish(day("open"))
        val broker = launch(BROKER)
        wall = RESET
        guard.contentChanged(BROKER, broker.id)
        expect(BROKER, attempts = 0)
    }

    fun `a window's owner is asked for once`() = with(phone) {
        ownerReads = 0
        val broker = launch(BROKER)
        repeat(10) { guard.windowsChanged(BROKER, broker.id) }
        assertEquals(1, ownerReads)
    }

    fun `a busy app is covered before it is asked, and counted only after`() = with(phone) {
        val afterDrawing = mutableListOf<() -> Unit>()
        drawing = { afterDrawing += it }
        ownerReads = 0
        launch(BROKER)
        guard.look()
        expect(BROKER, attempts = 0)
        assertEquals(0, ownerReads)
        afterDrawing.single()()
        expect(BROKER, attempts = 1)
    }

    fun `a cover that an event misled is taken down, and counts nothing`() = with(phone) {
        val shown = mutableListOf<Int>()
        onShow = { shown += it.size }
        windows = listOf(window(NOTES))
        guard.windowsChanged(BROKER, windows[0].id)
        assertEquals(listOf(1, 0), shown)
        expectLog()
    }

    fun `the last ten covers are timed from their events, newest first`() = with(phone) {
        onShow = { elapsed += 5 }
        for (age in 1L..12) {
            windows = listOf(window(BROKER))
            repeat(2) { guard.windowsChanged(BROKER, windows[0].id, age) }
            launch(LAUNCHER)
        }
        val expected = (17 downTo 8).map { plain("packageId" to BROKER, "wall" to TEN, "delay" to it) }
        assertEquals(expected, mailbox.readCoverTimings())
    }
}
