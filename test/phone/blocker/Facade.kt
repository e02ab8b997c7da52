@file:OptIn(ExperimentalJsExport::class)

package app.dawnlatch.blocker.simulated

import app.dawnlatch.blocker.core.Bounds
import app.dawnlatch.blocker.core.Clocks
import app.dawnlatch.blocker.core.Cover
import app.dawnlatch.blocker.core.Files
import app.dawnlatch.blocker.core.Guard
import app.dawnlatch.blocker.core.ListedWindow
import app.dawnlatch.blocker.core.Look
import app.dawnlatch.blocker.core.Mailbox
import app.dawnlatch.blocker.core.Phone
import app.dawnlatch.blocker.core.addServiceError
import kotlin.js.Json
import kotlin.js.json

// Translates between the core and plain JavaScript values, whose shapes service.ts declares.

private fun long(number: Double) = number.toLong()

private fun clocksOf(plain: dynamic) = Clocks(long(plain.wall), long(plain.elapsed), plain.boot)

private fun boundsOf(plain: dynamic) = Bounds(plain.left, plain.top, plain.right, plain.bottom)

private fun Map<String, Any>.toJson() = json().also { for ((name, value) in this) it[name] = value }

private fun List<Map<String, Any>>.toJson() = map { it.toJson() }.toTypedArray()

/** A JavaScript object as React Native's bridge hands it over, in maps and lists. */
private class BridgedMap(private val plain: Json) : AbstractMap<String, Any?>() {
    override val entries get() = js("Object").keys(plain).unsafeCast<Array<String>>().associateWith(::get).entries

    override fun get(key: String) = bridged(plain[key])

    private fun bridged(value: Any?): Any? = when {
        value == null || jsTypeOf(value) != "object" -> value
        value is Array<*> -> value.map(::bridged)
        else -> BridgedMap(value.unsafeCast<Json>())
    }
}

private class DiskFull : Exception("ENOSPC (No space left on device)")

private class RecordFiles(private val record: dynamic, private val system: dynamic) : Files {
    override fun read(name: String) = record[name] as String?

    /** The new text is staged beside the old, so it needs room for all of itself. */
    override fun replace(name: String, text: String) = write(name, "", text)

    override fun append(name: String, text: String) = write(name, read(name).orEmpty(), text)

    override fun delete(name: String) {
        js("Reflect").deleteProperty(record, name)
    }

    private fun write(name: String, kept: String, added: String) {
        if (system.hasRoomFor(added.length) != true) throw DiskFull()
        record[name] = kept + added
    }
}

private class SimulatedPhone(private val system: dynamic, private val output: dynamic) : Phone {
    override fun isExempt(packageId: String): Boolean = system.exempt.includes(packageId)

    override fun isHome(packageId: String): Boolean = system.homes.includes(packageId)

    override fun labelOf(packageId: String): String? = system.labelOf(packageId)

    override fun clocks() = clocksOf(system.clocks())

    override fun zone(): String = system.zone()

    override fun timeOfDay(wall: Long): String = system.timeOfDay(wall.toDouble())

    override fun density() = 1f

    override fun fontScale(): Float = system.fontScale

    override fun insideSystemBars() = boundsOf(system.display())

    override fun isScreenOn(): Boolean = system.isScreenOn()

    override fun isOnLockScreen() = false

    override fun listWindows() = system.windows().unsafeCast<Array<dynamic>>().map { window ->
        ListedWindow(window.id, true, boundsOf(window.bounds), window.pictureInPicture == true, title = null) {
            window.packageId as String?
        }
    }

    override fun show(covers: List<Cover>): Boolean {
        output.covers = covers.map(::plainCover).toTypedArray()
        return true
    }

    override fun backToApp() = error("The simulated phone never refuses a cover.")

    override fun lookAgainAt(elapsed: Long?) {
        output.nextLookAt = elapsed?.toDouble()
    }

    override fun afterDrawing(work: () -> Unit) = work()

    override fun inBackground(work: () -> Unit) {
        runCatching(work).onFailure { if (it !is DiskFull) throw it }
    }
}

private fun plainCover(cover: Cover) = with(cover) {
    json(
        "windowId" to windowId,
        "packageId" to packageId,
        "bounds" to with(bounds) { json("left" to left, "top" to top, "right" to right, "bottom" to bottom) },
        "form" to form.name.lowercase(),
        "look" to words.look.id,
        "isPrompt" to (words.look == Look.PROMPT),
        "title" to words.title,
        "reason" to words.reason,
        "note" to words.note,
        "countdownLabel" to words.countdownLabel,
        "figure" to words.figure,
        "caption" to words.caption,
        "ringFrom" to countdown?.ringFrom?.toDouble(),
        "until" to countdown?.until?.toDouble(),
    )
}

@JsExport
class CoreGuard(system: dynamic, files: dynamic, output: dynamic) {
    private val guard = Guard(SimulatedPhone(system, output), RecordFiles(files, system))

    fun connect() = guard.connect()

    fun disconnect(stillEnabled: Boolean) = guard.disconnect(stillEnabled)

    fun windowsChanged(packageId: String?, windowId: Int) = guard.windowsChanged(packageId, windowId)

    fun clockChanged() = guard.clockChanged()

    fun minutePassed() = guard.minutePassed()

    fun screenSwitched() = guard.screenSwitched()

    fun shuttingDown() = guard.shuttingDown()

    fun answerPrompt(packageId: String) = guard.answerPrompt(packageId)

    fun look() = guard.look()
}

@JsExport
class CoreMailbox(private val system: dynamic, files: dynamic) {
    private val folder = RecordFiles(files, system)
    private val mailbox = Mailbox(folder)

    fun publish(snapshot: Json) = mailbox.publish(BridgedMap(snapshot))

    fun readLog(after: Double, limit: Double) = mailbox.readLog(after.toLong(), limit.toInt()).toJson()

    fun readLastSignOfLife() = mailbox.readLastSignOfLife()?.toJson()

    fun readPackages() = mailbox.readPackages().toTypedArray()

    fun writeSpare(text: String) = mailbox.writeSpare(text)

    fun makeSeal() = mailbox.makeSeal()

    fun readSnapshotState() = mailbox.readSnapshotState(clocksOf(system.clocks()))

    fun readCoverTimings() = mailbox.readCoverTimings().toJson()

    fun readServiceErrors() = mailbox.readServiceErrors().toJson()

    fun noteError(cause: String) = folder.addServiceError(clocksOf(system.clocks()).wall, cause)

    fun eraseRecords() = mailbox.eraseRecords()
}
