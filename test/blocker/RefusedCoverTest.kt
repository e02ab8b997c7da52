package app.dawnlatch.blocker.core

import kotlin.test.assertEquals

/** Android can refuse an overlay window, sometimes until the next reboot. */
class RefusedCoverTest {
    private val phone = TestPhone().apply { coverLimit = 0 }

    fun `Dawnlatch comes to the front instead, once for each arrival`() = with(phone) {
        for (count in 1..3) {
            val broker = launch(BROKER)
            repeat(5) { guard.windowsChanged(BROKER, broker.id) }
            expect(attempts = count)
            assertEquals(count, appStarts)
            launch(DAWNLATCH)
        }
    }

    fun `the cover is tried again`() = with(phone) {
        launch(BROKER)
        coverLimit = 1
        pass(THROTTLE_MS)
        expect(BROKER, attempts = 1)
    }

    fun `covers that were only partly drawn are still taken down`() = with(phone) {
        coverLimit = 1
        display(window(BROKER, TOP), window(CHARTS, BOTTOM))
        expect(BROKER, attempts = 2)
        launch(LAUNCHER)
        expect(attempts = 2)
    }

    fun `an app that turns out to be unlocked is left alone`() = with(phone) {
        mailbox.publish(day("open"))
        launch(BROKER)
        expect(attempts = 0)
        assertEquals(0, appStarts)
    }
}
