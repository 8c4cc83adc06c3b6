"""A plain pychromecast announcement: find, synthesize, connect, launch, load.

Takes its settings as one JSON argument. Prints the milliseconds to PLAYING.
"""
import functools
import http.server
import json
import subprocess
import sys
import tempfile
import threading
import time

import pychromecast

LOOPBACK = "127.0.0.1"
job = json.loads(sys.argv[1])
playing = threading.Event()

# The test receiver has no device-information page to ask for.
pychromecast.get_device_status = lambda *args, **kwargs: None


class Listener:
    def new_media_status(self, status):
        if status.player_state == "PLAYING":
            playing.set()


class QuietHandler(http.server.SimpleHTTPRequestHandler):
    def log_message(self, *args):
        pass


with tempfile.TemporaryDirectory() as folder:
    handler = functools.partial(QuietHandler, directory=folder)
    server = http.server.HTTPServer((LOOPBACK, 0), handler)
    threading.Thread(target=server.serve_forever, daemon=True).start()

    start = time.perf_counter()
    time.sleep(job["discoveryMs"] / 1000)

    ready_at = time.perf_counter() + job["synthesisMs"] / 1000
    speak = [job["espeak"], "-w", f"{folder}/speech.wav", "--stdin"]
    subprocess.run(speak, input=job["text"].encode(), check=True)
    time.sleep(max(0, ready_at - time.perf_counter()))

    host = (LOOPBACK, job["port"], None, "Chromecast Audio", "Kitchen")
    cast = pychromecast.get_chromecast_from_host(host)
    cast.wait(10)
    cast.media_controller.register_status_listener(Listener())
    cast.play_media(f"http://{LOOPBACK}:{server.server_port}/speech.wav", "audio/wav")
    if not playing.wait(20):
        sys.exit("The receiver never reported PLAYING")
    print((time.perf_counter() - start) * 1000)

    cast.quit_app()
    cast.disconnect(timeout=0.1)
