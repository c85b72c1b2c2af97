FROM python:3.11-slim AS packages
RUN pip install --no-cache-dir "poetry==2.5.*"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --compile --no-interaction

FROM python:3.11-slim
ENV PATH=/app/.venv/bin:$PATH \
    PYTHONUNBUFFERED=1 \
    FILE_DIRECTORY=/var/lib/lotwerk/files
RUN useradd --uid 10001 --user-group --no-create-home lotwerk \
    && install --directory --owner lotwerk --group lotwerk "$FILE_DIRECTORY"
WORKDIR /app
COPY --from=packages /app/.venv .venv
COPY alembic.ini ./
COPY migrations migrations
COPY lotwerk lotwerk
# Writes the postcode index to /app/.data, which a volume must not hide.
RUN python -m lotwerk.geocoding.index

USER 10001
EXPOSE 8000
HEALTHCHECK --interval=15s --timeout=10s --start-period=60s \
    CMD ["python", "-c", "from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health/ready')"]
CMD ["python", "-m", "lotwerk", "--host", "0.0.0.0", "--port", "8000"]
