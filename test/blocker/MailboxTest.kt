package app.dawnlatch.blocker.core

import kotlin.test.assertEquals
import kotlin.test.assertFails
import kotlin.test.assertNull

class MailboxTest {
    private val disk = MemoryFiles()
    private val phone = TestPhone(day("open"), disk)

    fun `the snapshot's state is what the service makes of it`() = with(phone) {
        assertEquals("open", mailbox.readSnapshotState(clocks()))
        listOf(RESET, TEN).forEach(::setClock)
        assertEquals("covered", mailbox.readSnapshotState(clocks()))
        files.replace(SNAPSHOT_FILE, "")
        assertEquals("damaged", mailbox.readSnapshotState(clocks()))
        files.delete(SNAPSHOT_FILE)
        assertEquals("missing", mailbox.readSnapshotState(clocks()))
    }

    fun `the packages outlive the snapshot`() = with(phone) {
        files.delete(SNAPSHOT_FILE)
        assertEquals(listOf(BROKER, CHARTS), mailbox.readPackages())
    }

    fun `the spare text is kept whole, and can be cleared on a full disk`() = with(phone.mailbox) {
        writeSpare("a\tloss\n🌙")
        assertEquals("", disk.read("spare-seal"))
        disk.full = true
        assertFails { writeSpare("another") }
        assertEquals("a\tloss\n🌙", disk.read("spare"))
        writeSpare("")
        assertNull(disk.read("spare"))
    }

    fun `a seal that is intact needs no room, and one that is deleted stays broken`() = with(phone.mailbox) {
        makeSeal()
        disk.full = true
        makeSeal()
        assertEquals("", disk.read("seal"))
        disk.delete("seal")
        assertFails { makeSeal() }
        assertNull(disk.read("seal"))
    }
}
