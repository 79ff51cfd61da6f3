"""Cuts the Inter that PDFs are set in. Needs fontTools; run it from the project's root.

The cut has tabular digits and no substitutions or kerning. So "2x4" prints as typed, a line is as wide
as its letters on every platform, and a long report is set several times faster.
"""
import json
from fontTools import subset
from fontTools.ttLib import TTFont

widths = {}
for weight in ("Regular", "Bold"):
    font = TTFont(f"assets/fonts/Inter-{weight}.ttf", recalcTimestamp=False)
    gsub = font["GSUB"].table
    tabular = {}
    for record in gsub.FeatureList.FeatureRecord:
        if record.FeatureTag == "tnum":
            for index in record.Feature.LookupListIndex:
                for table in gsub.LookupList.Lookup[index].SubTable:
                    tabular.update(table.mapping)
    for table in font["cmap"].tables:
        for digit in map(ord, "0123456789"):
            table.cmap[digit] = tabular.get(table.cmap[digit], table.cmap[digit])

    options = subset.Options(layout_features=[], hinting=False, notdef_outline=True, name_IDs=["*"])
    options.drop_tables += ["GSUB", "GPOS", "GDEF"]
    cutter = subset.Subsetter(options)
    cutter.populate(unicodes=[code for code in font.getBestCmap() if code >= 32 and not 0xE000 <= code <= 0xF8FF])
    cutter.subset(font)
    font.save(f"assets/print/Inter-{weight}.ttf")

    # Each run of code points that follow one another, by its first, with widths in thousandths of an em.
    runs, cmap = {}, font.getBestCmap()
    for code in sorted(cmap):
        if code - 1 not in cmap:
            run = runs[code] = []
        run.append(str(round(font["hmtx"][cmap[code]][0] * 1000 / font["head"].unitsPerEm)))
    widths[weight.lower()] = {code: " ".join(run) for code, run in runs.items()}

with open("src/features/reports/domain/print/letterWidths.json", "w") as file:
    file.write(json.dumps(widths, indent=2) + "\n")
