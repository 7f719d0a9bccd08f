"""Summits that people search for by a bare name, which is often one typo away from a town's.

The list is model-written. The gazetteer's data has towns only.
"""

from geocoding.text import normalize_text

_NAMES = """
    Aconcagua, Agung, Aneto, Annapurna, Aoraki, Apo, Ararat, Athos, Baldo, Batur, Belukha, Bernina,
    Blencathra, Brocken, Bromo, Cairn Gorm, Canigou, Carrauntoohil, Cervin, Cervino, Chimborazo,
    Cho Oyu, Cotopaxi, Dachstein, Damavand, Denali, Dhaulagiri, Eiger, Elbert, Elbrus, Elgon,
    Erebus, Errigal, Esja, Etna, Everest, Fansipan, Fitz Roy, Fuji, Galdhøpiggen, Gerlach,
    Gran Paradiso, Gran Sasso, Grossglockner, Halla, Halti, Hekla, Helvellyn, Hermon, Huascarán,
    Ijen, Illimani, Jungfrau, Kailash, Kangchenjunga, Katahdin, Katla, Kazbek, Kebnekaise, Kilauea,
    Kilimanjaro, Kinabalu, Koli, Korab, Kosciuszko, Kriváň, Lanín, Lassen, Lhotse, Makalu, Manaslu,
    Marmolada, Matterhorn, Mauna Kea, Mauna Loa, Mayon, McKinley, Merapi, Meru, Misti, Moldoveanu,
    Mönch, Monte Bianco, Monte Rosa, Mulhacén, Musala, Nanga Parbat, Nuptse, Olympus, Orizaba,
    Ortler, Pen y Fan, Pilatus, Popocatépetl, Rainier, Rigi, Rinjani, Roraima, Ruapehu, Rysy, Saana,
    Sajama, Säntis, Scafell, Semeru, Shasta, Skiddaw, Sněžka, Snowdon, Stromboli, Taranaki, Teide,
    Titlis, Tongariro, Toubkal, Triglav, Tryfan, Uluru, Ushba, Ventoux, Vesuvio, Vesuvius,
    Vignemale, Vihren, Vinson, Watzmann, Whitney, Ylläs, Yushan, Zugspitze
"""

SUMMIT_NAMES = frozenset(map(normalize_text, _NAMES.split(",")))
