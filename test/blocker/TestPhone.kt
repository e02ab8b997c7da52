package app.dawnlatch.blocker.core

import kotlin.test.assertEquals

const val BROKER = "net.metaquotes.metatrader5"
const val CHARTS = "com.tradingview.tradingviewapp"
const val NOTES = "com.example.notes"
const val DAWNLATCH = "app.dawnlatch"
const val LAUNCHER = "com.android.launcher3"
const val DIALLER = "com.google.android.dialer"
const val SETTINGS = "com.android.settings"
const val SYSTEM_UI = "com.android.systemui"

val WHOLE = Bounds(0, 0, 1080, 2400)
val SIDEWAYS = Bounds(0, 0, 2400, 1080)
val TOP = Bounds(0, 0, 1080, 1190)
val BOTTOM = Bounds(0, 1210, 1080, 2400)
val DIALOG = Bounds(90, 800, 990, 1600)
val CORNER = Bounds(500, 1900, 1040, 2204)

val EXEMPT = setOf(DAWNLATCH, LAUNCHER, DIALLER, SETTINGS)

val LABELS = mapOf(BROKER to "MetaTrader 5", CHARTS to "TradingView", NOTES to "Notes")

class DiskFull : Exception()

class MemoryFiles : Files {
    val texts = mutableMapOf<String, String>()
    var uses = 0
    var full = false

    override fun read(name: String) = texts[name].also { uses++ }

    override fun replace(name: String, text: String) {
        uses++
        if (full) throw DiskFull()
        texts[name] = text
    }

    override fun append(name: String, text: String) = replace(name, texts[name].orEmpty() + text)

    override fun delete(name: String) {
        texts.remove(name)
    }
}

/** A phone at 10:00, on its launcher, with the service connected. Its events are modelled, not recorded. */
internal class TestPhone(published: Plain? = day("closed"), val files: Files = MemoryFiles()) : Phone {
    val mailbox = Mailbox(files)
    val labels = LABELS.toMutableMap()
    var wall = TEN
    var elapsed = HOUR
    var boot = 7
    var fontScale = 1f
    var screenOn = true
    var unlocked = true
    var clearOfBars = Bounds(0, 0, 2400, 2400)
    var ownerReads = 0
    var appStarts = 0
    var coverLimit = Int.MAX_VALUE
    var onShow: (List<Cover>) -> Unit = {}
    var background: (() -> Unit) -> Unit = { work -> runCatching(work).onFailure { if (it !is DiskFull) throw it } }
    var drawing: (() -> Unit) -> Unit = { it() }
    var covers = emptyList<Cover>()
    var timer: Long? = null
    private var lastId = 0
    var windows = listOf(window(LAUNCHER))
    var guard = Guard(this, files)

    init {
        published?.let(mailbox::publish)
        guard.connect()
    }

    override fun isExempt(packageId: String) = packageId in EXEMPT

    override fun isHome(packageId: String) = packageId == LAUNCHER || packageId == DAWNLATCH

    override fun labelOf(packageId: String) = labels[packageId]

    override fun clocks() = Clocks(wall, elapsed, boot)

    override fun timeOfDay(wall: Long) = "%02d:%02d".format(wall / HOUR % 24, wall / MINUTE % 60)

    override fun zone() = "Europe/London"

    override fun density() = 2.75f

    override fun fontScale() = fontScale

    override fun insideSystemBars() = clearOfBars

    override fun isScreenOn() = screenOn

    override fun isOnLockScreen() = !unlocked

    override fun listWindows() = windows

    override fun show(covers: List<Cover>): Boolean {
        onShow(covers)
        this.covers = covers.take(coverLimit)
        return covers.size <= coverLimit
    }

    override fun backToApp() {
        appStarts++
    }

    override fun lookAgainAt(elapsed: Long?) {
        timer = elapsed
    }

    override fun afterDrawing(work: () -> Unit) = drawing(work)

    override fun inBackground(work: () -> Unit) = background(work)

    fun window(
        owner: String?,
        bounds: Bounds = WHOLE,
        pip: Boolean = false,
        id: Int = ++lastId,
        title: String? = null,
    ) = ListedWindow(id, true, bounds, pip, title) { owner.also { ownerReads++ } }

    fun systemWindow(owner: String, bounds: Bounds = WHOLE) =
        ListedWindow(++lastId, false, bounds, false, null) { owner }

    /** Puts exactly these windows on screen, with an event that names no app. */
    fun display(vararg shown: ListedWindow) {
        windows = shown.toList()
        guard.look()
    }

    fun launch(packageId: String) = window(packageId).also {
        windows = listOf(it)
        guard.windowsChanged(packageId, it.id)
    }

    fun publish(fields: Plain) {
        mailbox.publish(fields + plain("clocks" to clocks().toPlain(), "now" to wall))
        guard.look()
    }

    fun restartService() {
        covers = emptyList()
        guard = Guard(this, files)
        guard.connect()
    }

    fun reboot(offFor: Long = 0) {
        boot++
        wall += offFor
        elapsed = 0
        windows = listOf(window(LAUNCHER))
        restartService()
    }

    fun switchScreen(on: Boolean) {
        screenOn = on
        guard.screenSwitched()
    }

    fun setClock(to: Long) {
        wall = to
        guard.clockChanged()
    }

    fun pass(duration: Long) {
        val end = elapsed + duration
        while (elapsed < end) {
            val step = minOf(timer ?: end, end) - elapsed
            check(step > 0) { "The timer would spin." }
            wall += step
            elapsed += step
            if (timer == elapsed) guard.look()
        }
    }

    val cover get() = covers.single()

    fun logged(kind: LogKind) = files.logEntries().filter { it.kind == kind }.toList()

    /** Since the service first started. */
    fun expectLog(vararg kinds: String) =
        assertEquals(listOf("started", *kinds), files.logEntries().map { it.kind.id }.toList())

    fun expect(vararg covered: String, attempts: Int) {
        assertEquals(covered.toList(), covers.map { it.packageId }, "Covers")
        assertEquals(attempts, logged(LogKind.ATTEMPT).size, "Attempts")
    }
}

fun longLog(length: Long) = (1..length).joinToString("") {
    encodeEntry(LogEntry(it, LogKind.ATTEMPT, BROKER, Clocks(TEN + it, HOUR + it, 7), "Europe/London"))
}
