FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /sila ./cmd/sila

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /sila /usr/local/bin/sila
# Ports 8081 and 8082 are private: publish them only to the operator's network.
ENV OPERATOR_ADDRESS=:8081 WORKER_METRICS_ADDRESS=:8082
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/sila"]
CMD ["serve"]
