package app.dawnlatch.blocker.core

import app.dawnlatch.blocker.DiskFiles
import java.io.File
import kotlin.concurrent.thread
import kotlin.io.path.createTempDirectory
import kotlin.test.assertEquals
import kotlin.test.assertFails
import kotlin.test.assertNotNull

class DiskFilesTest {
    private val root = createTempDirectory("blocker").toFile()
    private val folder = File(root, "blocker")

    private fun onDisk(test: TestPhone.() -> Unit) {
        try {
            TestPhone(day("open"), DiskFiles(folder)).test()
        } finally {
            root.deleteRecursively()
        }
    }

    fun `the folder holds no backup or half-written file`() = onDisk {
        publish(day("closed"))
        launch(BROKER)
        expect(BROKER, attempts = 1)
        assertEquals(setOf("snapshot", "packages", "log", "counter", "sign", "timings"), folder.list()!!.toSet())
        repeat(2) { mailbox.eraseRecords() }
        assertEquals(emptyList(), mailbox.readLog(0, 10) + mailbox.readCoverTimings())
    }

    fun `an unfinished write does not revive a deleted snapshot`() = onDisk {
        File(folder, "snapshot").renameTo(File(folder, "snapshot.new"))
        restartService()
        launch(BROKER)
        expect(BROKER, attempts = 0)
    }

    fun `a write that fails says so, and leaves the old file whole`() = onDisk {
        val before = files.read(SNAPSHOT_FILE)
        File(folder, "snapshot.new").mkdir()
        assertFails { mailbox.publish(day("closed")) }
        assertEquals(before, files.read(SNAPSHOT_FILE))
    }

    fun `a reader never sees half a publish`() = onDisk {
        val writer = thread { repeat(50) { mailbox.publish(day("open", cursor = it)) } }
        while (writer.isAlive) assertNotNull(decodeSnapshot(files.read(SNAPSHOT_FILE).orEmpty()))
        assertEquals(49, decodeSnapshot(files.read(SNAPSHOT_FILE)!!)?.logCursor)
    }
}
