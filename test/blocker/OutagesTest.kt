package app.dawnlatch.blocker.core

import kotlin.test.assertEquals
import kotlin.test.assertNull

class OutagesTest {
    private val disk = MemoryFiles()
    private val phone = TestPhone(files = disk)

    fun `a service that died logs its last sign of life when it starts, even after a reboot`() = with(phone) {
        pass(MINUTE)
        guard.minutePassed()
        val lastSign = clocks()
        pass(3 * HOUR)
        assertEquals(lastSign.toPlain(), mailbox.readLastSignOfLife())
        reboot()
        expectLog("stopped", "started")
        assertEquals(lastSign, logged(LogKind.STOPPED).single().clocks)
    }

    fun `an outage starts when the service is switched off`() = with(phone) {
        pass(HOUR)
        guard.disconnect(stillEnabled = false)
        pass(HOUR)
        restartService()
        expectLog("switched_off", "stopped", "started")
        assertEquals(TEN + HOUR, logged(LogKind.STOPPED).single().clocks.wall)
    }

    fun `an orderly shutdown is no outage, whatever follows it`() = with(phone) {
        guard.shuttingDown()
        switchScreen(on = false)
        guard.disconnect(stillEnabled = true)
        assertNull(mailbox.readLastSignOfLife())
        screenOn = true
        reboot(offFor = HOUR)
        expectLog("started")
    }

    fun `a gap is no outage only from dark to dark in one boot`() = with(phone) {
        switchScreen(on = false)
        pass(HOUR)
        restartService()
        expectLog("started")
        reboot()
        screenOn = true
        restartService()
        screenOn = false
        restartService()
        assertEquals(3, logged(LogKind.STOPPED).size)
    }

    fun `no sign is written while the screen stays dark`() = with(phone) {
        pass(MINUTE)
        switchScreen(on = false)
        val dark = clocks()
        pass(MINUTE)
        guard.minutePassed()
        assertEquals(dark.toPlain(), mailbox.readLastSignOfLife())
    }

    fun `a sign is never from before a change of the clock`() = with(phone) {
        setClock(RESET)
        assertEquals(clocks().toPlain(), mailbox.readLastSignOfLife())
    }

    fun `hours on a full disk are no outage`() = with(phone) {
        disk.full = true
        pass(3 * HOUR)
        guard.shuttingDown()
        disk.full = false
        reboot()
        expectLog("started")
    }
}
