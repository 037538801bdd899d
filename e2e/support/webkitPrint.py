"""Prints HTML files to PDF with WebKitGTK, the nearest engine to iOS's that runs on Linux.

Reads JSON from standard input: a list of {html, pdf, width, height}, sizes in points. Run it under xvfb-run.
Like iOS, it prints as soon as a page has loaded, without waiting for fonts.
"""

import json
import sys
from pathlib import Path

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import GLib, Gtk, WebKit2


def wait_for(source, signal, is_done=lambda *_: True):
    loop = GLib.MainLoop()
    source.connect(signal, lambda _, *details: is_done(*details) and loop.quit())
    loop.run()


def page_setup(width, height):
    setup = Gtk.PageSetup()
    setup.set_paper_size(Gtk.PaperSize.new_custom("sheet", "Sheet", width, height, Gtk.Unit.POINTS))
    for set_margin in (setup.set_top_margin, setup.set_right_margin, setup.set_bottom_margin, setup.set_left_margin):
        set_margin(0, Gtk.Unit.POINTS)
    return setup


def print_to_pdf(view, html, pdf, width, height):
    view.load_html(html)
    wait_for(view, "load-changed", lambda event: event == WebKit2.LoadEvent.FINISHED)
    settings = Gtk.PrintSettings()
    settings.set_printer("Print to File")
    settings.set(Gtk.PRINT_SETTINGS_OUTPUT_FILE_FORMAT, "pdf")
    settings.set(Gtk.PRINT_SETTINGS_OUTPUT_URI, Path(pdf).resolve().as_uri())
    operation = WebKit2.PrintOperation(web_view=view, print_settings=settings, page_setup=page_setup(width, height))
    operation.connect("failed", lambda _, error: print(error, file=sys.stderr))
    GLib.idle_add(operation.print_)
    wait_for(operation, "finished")


window = Gtk.OffscreenWindow()
window.add(WebKit2.WebView())
window.show_all()
for job in json.load(sys.stdin.buffer):
    print_to_pdf(window.get_child(), **job)
