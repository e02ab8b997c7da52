package app.dawnlatch.blocker.core

import java.lang.reflect.Modifier
import kotlin.system.exitProcess

/** Runs each public method of the named classes on a fresh instance. The compiler's package has no JUnit. */
fun main(suites: Array<String>) {
    val results = suites.flatMap { name ->
        val suite = Class.forName("app.dawnlatch.blocker.core.$name")
        val tests = suite.declaredMethods.filter { Modifier.isPublic(it.modifiers) && !it.isSynthetic }
        tests.sortedBy { it.name }.map { test ->
            runCatching { test.invoke(suite.getConstructor().newInstance()) }.onFailure { error ->
                val cause = error.cause ?: error
                println("FAIL $name: ${test.name}\n  $cause")
                cause.stackTrace.filter { it.className.startsWith("app.") }.forEach { println("    at $it") }
            }
        }
    }
    val failed = results.count { it.isFailure }
    println("${results.size - failed} passed, $failed failed")
    if (failed > 0 || results.isEmpty()) exitProcess(1)
}
