import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit


class FakeSource(ThreadingHTTPServer):
    """A loopback HTTP server that records requests and gives one configurable response."""

    def __init__(self, body):
        super().__init__(("127.0.0.1", 0), _RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.status = 200
        self.body = body
        self.is_hanging = False
        self.is_trickling = False
        self.paths = []
        self.queries = []
        self.stop_event = threading.Event()

    def __enter__(self):
        threading.Thread(target=self.serve_forever, args=[0.01], daemon=True).start()
        return self

    def __exit__(self, *exception_info):
        self.stop_event.set()
        self.shutdown()
        self.server_close()


class _RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        source = self.server
        url = urlsplit(self.path)
        source.paths.append(url.path)
        source.queries.append(dict(parse_qsl(url.query)))
        if source.is_hanging:
            source.stop_event.wait()
            return
        self.send_response(source.status)
        self.end_headers()
        while source.is_trickling and not source.stop_event.wait(0.01):
            self.wfile.write(b" ")
        is_text = isinstance(source.body, str)
        self.wfile.write((source.body if is_text else json.dumps(source.body)).encode())

    def log_message(self, *arguments):
        pass


def build_photon_body(*features):
    return {"type": "FeatureCollection", "features": list(features)}


def build_photon_feature(lat=60.17002, lon=24.94407, **properties):
    defaults = {
        "type": "house",
        "street": "Kaivokatu",
        "housenumber": "2",
        "postcode": "00100",
        "city": "Helsinki",
        "state": "Uusimaa",
        "country": "Finland",
        "countrycode": "FI",
    }
    merged_properties = {**defaults, **properties}
    return {
        "geometry": {"type": "Point", "coordinates": [lon, lat]},
        "properties": {key: value for key, value in merged_properties.items() if value},
    }


def build_nominatim_place(address=None, **fields):
    return {
        "lat": "60.17002",
        "lon": "24.94407",
        "class": "place",
        "type": "house",
        "place_rank": 30,
        "display_name": "2, Kaivokatu, Kluuvi, Helsinki, 00100, Finland",
        "address": address
        or {
            "house_number": "2",
            "road": "Kaivokatu",
            "city": "Helsinki",
            "postcode": "00100",
            "country": "Finland",
            "country_code": "fi",
        },
        **fields,
    }


def list_labels(response):
    return [(result["name"], result["address"]) for result in response.json()["results"]]
