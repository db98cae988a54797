# Installs and starts PostgreSQL, Redis and MinIO on loopback, with data that is deleted on exit.

MINIO_PREFIX=/opt/sopan-ci/minio

install_system_packages() {
  local missing_packages=()
  compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null || missing_packages+=(postgresql)
  command -v redis-server >/dev/null || missing_packages+=(redis-server)
  command -v chromium >/dev/null || missing_packages+=(chromium)
  command -v curl >/dev/null || missing_packages+=(curl)
  if ((${#missing_packages[@]} > 0)); then
    apt-get update -qq
    DEBIAN_FRONTEND=noninteractive apt-get install -y -qq "${missing_packages[@]}" >/dev/null
  fi
  if [[ ! -x $MINIO_PREFIX/bin/minio ]]; then
    micromamba create --yes --quiet --prefix "$MINIO_PREFIX" --channel conda-forge minio-server
  fi
}

find_free_port() {
  python3 -c 'import socket; print(socket.create_server(("127.0.0.1", 0)).getsockname()[1])'
}

run_postgres_command() {
  local bin_directory
  bin_directory=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort --version-sort | tail -n 1)
  (cd / && runuser -u postgres -- "$bin_directory/$1" "${@:2}")
}

start_postgres() {
  local port
  port=$(find_free_port)
  install -d -o postgres "$data_directory/postgres"
  run_postgres_command initdb -D "$data_directory/postgres" --auth trust --locale C.UTF-8 >/dev/null
  run_postgres_command pg_ctl start --silent -D "$data_directory/postgres" \
    -l "$data_directory/postgres/server.log" -o "-h 127.0.0.1 -p $port -k ''"
  run_postgres_command createdb -h 127.0.0.1 -p "$port" sopan
  export DATABASE_URL=postgresql://postgres@127.0.0.1:$port/sopan
}

start_redis() {
  local port
  port=$(find_free_port)
  redis-server --bind 127.0.0.1 --port "$port" --save '' >"$data_directory/redis.log" &
  export TEST_REDIS_URL=redis://127.0.0.1:$port/0
}

start_minio() {
  local port
  port=$(find_free_port)
  export TEST_S3_ENDPOINT_URL=http://127.0.0.1:$port
  export TEST_S3_ACCESS_KEY_ID=sopan-ci TEST_S3_SECRET_ACCESS_KEY=sopan-ci-secret
  MINIO_UPDATE=off MINIO_BROWSER=off \
    MINIO_ROOT_USER=$TEST_S3_ACCESS_KEY_ID MINIO_ROOT_PASSWORD=$TEST_S3_SECRET_ACCESS_KEY \
    "$MINIO_PREFIX/bin/minio" server --address "127.0.0.1:$port" "$data_directory/minio" \
    >"$data_directory/minio.log" 2>&1 &
  curl --silent --fail --retry 60 --retry-delay 1 --retry-all-errors \
    "$TEST_S3_ENDPOINT_URL/minio/health/ready"
}

stop_services() {
  jobs -pr | xargs --no-run-if-empty kill
  wait
  run_postgres_command pg_ctl stop --silent -D "$data_directory/postgres" --mode immediate
  rm -rf "$data_directory"
}

start_services() {
  data_directory=$(mktemp -d)
  chmod 755 "$data_directory"
  trap stop_services EXIT
  start_postgres
  start_redis
  start_minio
}
