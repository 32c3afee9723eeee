package config

// ObjectStore holds the settings of the S3 bucket for invoice PDFs.
type ObjectStore struct {
	Endpoint        string `env:"S3_ENDPOINT"` // Empty for AWS.
	Region          string `env:"S3_REGION,notEmpty"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY,notEmpty"`
}
