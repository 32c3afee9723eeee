package installation

import (
	"os/exec"
	"testing"
	"time"

	"github.com/samber/lo"

	"sila/server/api"
	"sila/server/dev/apptest"
	"sila/server/dev/fixture"
	"sila/server/dev/testprocess"
)

// Daemon is a long-running child process.
type Daemon struct {
	testprocess.Process
	t testing.TB
	// readyPattern matches the output once the process has bound its ports.
	readyPattern string
}

// Redis is a redis-server without persistence.
type Redis struct {
	*Daemon
	Address string
}

// Server is one `sila serve` replica.
type Server struct {
	*Daemon
	APIURL, OperatorURL string
}

// Worker is one `sila worker` replica.
type Worker struct {
	*Daemon
	MetricsURL string
}

func startDaemon(t testing.TB, command *exec.Cmd, readyPattern string) *Daemon {
	t.Helper()
	daemon := &Daemon{Process: testprocess.StartProcess(t, command), t: t, readyPattern: readyPattern}
	daemon.WaitForOutput(readyPattern)
	return daemon
}

// RestartProcess sends SIGKILL and, after downtime, starts the same command on the same ports.
func (d *Daemon) RestartProcess(downtime time.Duration) {
	d.t.Helper()
	d.KillProcess()
	time.Sleep(downtime)
	command := exec.Command(d.Path, d.Args[1:]...)
	command.Env = d.Env
	*d = *startDaemon(d.t, command, d.readyPattern)
}

func startRedis(t testing.TB) *Redis {
	t.Helper()
	port := testprocess.FindFreePort(t)
	command := exec.Command("redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "")
	return &Redis{Daemon: startDaemon(t, command, "Ready to accept connections"), Address: "127.0.0.1:" + port}
}

// StartServer starts a replica on free ports and makes it the receiver of the gateway's callbacks.
func (sila *Installation) StartServer() Server {
	sila.t.Helper()
	apiAddress, operatorAddress := sila.findFreeAddress(), sila.findFreeAddress()
	settings := lo.Assign(sila.AllSettings, map[string]string{"HTTP_ADDRESS": apiAddress, "OPERATOR_ADDRESS": operatorAddress})
	server := Server{
		Daemon:      startDaemon(sila.t, sila.NewCommand(settings, "serve"), `(?s)"listening".*"listening"`),
		APIURL:      "http://" + apiAddress,
		OperatorURL: "http://" + operatorAddress,
	}
	sila.Gateway.WebhookURL = server.APIURL + "/webhooks/card-gateway"
	return server
}

// StartWorker starts a replica with its metrics on a free port.
func (sila *Installation) StartWorker() Worker {
	sila.t.Helper()
	address := sila.findFreeAddress()
	settings := lo.Assign(sila.AllSettings, map[string]string{"WORKER_METRICS_ADDRESS": address})
	return Worker{Daemon: startDaemon(sila.t, sila.NewCommand(settings, "worker"), `"listening"`), MetricsURL: "http://" + address + "/metrics"}
}

// NewOperatorClient returns a client of the server's operator API with a valid key.
func (sila *Installation) NewOperatorClient(server Server) apptest.Client {
	return apptest.NewRemoteClient(sila.t, server.OperatorURL).WithToken(sila.AllSettings["OPERATOR_API_KEYS"])
}

// SignUpUser creates a user whose password is fixture.Password, and returns the session token.
func (sila *Installation) SignUpUser(server Server, email string) string {
	sila.t.Helper()
	client := apptest.NewRemoteClient(sila.t, server.APIURL)
	signUp := apptest.Decode[api.StartSignUp201JSONResponse](client.Post("/v1/sign-ups", apptest.Object{"email": email, "password": fixture.Password}))
	verification := apptest.Object{"code": sila.Inbox.FindLatestCode(email), "deviceName": "Test phone"}
	return apptest.Decode[api.Authentication](client.Post("/v1/sign-ups/"+signUp.SignUpID.String()+"/verification", verification)).Token
}

func (sila *Installation) findFreeAddress() string {
	return "127.0.0.1:" + testprocess.FindFreePort(sila.t)
}
