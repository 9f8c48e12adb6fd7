"""XLSX exports of rides and participants."""
