@file:OptIn(ExperimentalJsExport::class)

package app.dawnlatch.blocker.simulated

import app.dawnlatch.blocker.core.Bounds
import app.dawnlatch.blocker.core.Cover
import app.dawnlatch.blocker.core.Files
import app.dawnlatch.blocker.core.Guard
import app.dawnlatch.blocker.core.ListedWindow
import app.dawnlatch.blocker.core.Mailbox
import app.dawnlatch.blocker.core.Phone
import kotlin.js.Json
import kotlin.js.json

// Translates between the core and plain JavaScript values, whose shapes service.ts declares.

private fun long(number: Double) = number.toLong()

private class RecordFiles(private val record: dynamic) : Files {
    override fun read(name: String) = record[name] as String?

    override fun replace(name: String, text: String) {
        record[name] = text
    }

    override fun append(name: String, text: String) = replace(name, read(name).orEmpty() + text)

    override fun delete(name: String) {
        js("Reflect").deleteProperty(record, name)
    }
}

private class SimulatedPhone(private val system: dynamic, private val output: dynamic) : Phone {
    override fun isExempt(packageId: String): Boolean = system.exempt.includes(packageId)

    override fun wall() = long(system.clocks().wall)

    override fun elapsed() = long(system.clocks().elapsed)

    override fun boot(): Int = system.clocks().boot

    override fun zone(): String = system.zone()

    override fun density() = 1f

    override fun fontScale(): Float = system.fontScale

    override fun inUse(): Boolean = system.windows().length > 0

    override fun listWindows() = system.windows().unsafeCast<Array<dynamic>>().map { window ->
        val bounds = Bounds(window.bounds.left, window.bounds.top, window.bounds.right, window.bounds.bottom)
        ListedWindow(window.id, true, bounds, window.pictureInPicture == true) { window.packageId as String? }
    }

    override fun show(covers: List<Cover>): Boolean {
        output.covers = covers.map(::plainCover).toTypedArray()
        return true
    }

    override fun backToApp() = error("The simulated phone never refuses a cover.")

    override fun lookAgainAt(elapsed: Long?) {
        output.nextLookAt = elapsed?.toDouble()
    }

    override fun inBackground(work: () -> Unit) = work()
}

private fun plainCover(cover: Cover) = with(cover) {
    json(
        "windowId" to windowId,
        "packageId" to packageId,
        "bounds" to with(bounds) { json("left" to left, "top" to top, "right" to right, "bottom" to bottom) },
        "form" to form.name.lowercase(),
        "reason" to lock.reason,
        "note" to lock.note,
        "countdownLabel" to lock.countdown?.label.orEmpty(),
        "ringFrom" to lock.countdown?.ringFrom?.toDouble(),
        "until" to lock.countdown?.until?.toDouble(),
    )
}

@JsExport
class CoreGuard(system: dynamic, files: dynamic, output: dynamic) {
    private val guard = Guard(SimulatedPhone(system, output), RecordFiles(files))

    fun connect() = guard.connect()

    fun disconnect(stillEnabled: Boolean) = guard.disconnect(stillEnabled)

    fun windowsChanged(packageId: String?, windowId: Int) = guard.windowsChanged(packageId, windowId)

    fun clockChanged() = guard.clockChanged()

    fun look() = guard.look()
}

@JsExport
class CoreMailbox(files: dynamic) {
    private val mailbox = Mailbox(RecordFiles(files))

    fun publish(snapshot: Json) {
        val names = js("Object").keys(snapshot).unsafeCast<Array<String>>()
        mailbox.publish(names.associateWith { (snapshot[it] as? Array<*>)?.asList() ?: snapshot[it] })
    }

    fun readLog(): Array<Json> = mailbox.readLog().map { json(*it.toList().toTypedArray()) }.toTypedArray()

    fun eraseLog() = mailbox.eraseLog()
}
