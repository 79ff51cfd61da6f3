// Jest draws nothing, so it needs no style sheet.
