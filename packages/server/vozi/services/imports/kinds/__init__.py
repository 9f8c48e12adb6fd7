"""How each kind of import reads, compares and writes its rows."""
